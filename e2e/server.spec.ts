import { expect, test } from "./support";

test("the server's own address leads to the app", async ({ server, request }) => {
  const answer = await request.get("/", { maxRedirects: 0 });
  expect(answer.headers().location).toBe("/app/");
  expect((await server.nobody.get("/health")).body.database.status).toBe("ok");
});
