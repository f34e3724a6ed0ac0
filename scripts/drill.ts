// `npm run drill [rounds]`: the kill -9 drill, in a temporary data folder.
import buildServer from "../server/test/support/command";
import { runDrill } from "../server/test/support/drill";

const rounds = Number(process.argv[2] ?? 20);
if (!Number.isInteger(rounds) || rounds < 1) throw new Error("The number of rounds must be a whole number from 1.");

buildServer();
await runDrill(rounds, console.log);
console.log(`After ${rounds} kills, every acknowledged write is there, no batch is partial and no text went twice.`);
