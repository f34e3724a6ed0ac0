export const HELP = `Usage: funeral-memorial <command>

Commands
  serve                Run the API, the public pages, the web app and the jobs
    --no-worker          leave the jobs to other processes
    --trial              let a public server run with no text gateway
  worker [--trial]     Run the jobs alone
  admin add <phone>    Add an admin, whether or not the server is running
    --email <address>
    --name <name>
  backup <file>        Write the database, media and secrets to one file
    --force              replace the file if it exists
  restore <file>       Fill an empty DATA_DIR from a backup file or a daily backup's folder
  check                Verify every stored file against its row and checksum
  vendor-key           Print the key to give to the gift vendor

Settings, read from the environment
  HOST, PORT     Where it listens (127.0.0.1, 4300)
  PUBLIC_URL     The start of every link that it sends (from HOST and PORT)
  DATA_DIR       Database, media and secrets (your data folder; for root, /var/lib/funeral-memorial)
  DATABASE_URL   Your own PostgreSQL in place of the private one
  SMS_URL        Kannel's sendsms URL. Without it, texts are printed and kept in DATA_DIR/outbox.jsonl
  SMTP_URL       A mail server, for sign-in by e-mail
  MAIL_FROM      The sender of e-mails (no-reply at PUBLIC_URL's host)
  VENDOR_KEY     The gift vendor's bearer key (generated)
  TRUST_PROXY    The addresses of proxies whose X-Forwarded-For is believed
  LOG_LEVEL      silent, error, warn, info or debug (info on a public server, else warn)`;
