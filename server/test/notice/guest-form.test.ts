import { expect, test } from "vitest";
import { serverForThisFile } from "../support";
import { newNotice } from "./support";

const server = await serverForThisFile();
const { nobody } = server;
const newLink = async () => (await (await newNotice(server)).publish()).publicUrl;

test("a message meant for the family alone is never public, however its box is spelt", async () => {
  const link = await newLink();
  const post = async (familyOnly) => {
    const form = new URLSearchParams({ kind: "message", name: "김조문", body: `가족께만 ${familyOnly}`, familyOnly });
    return (await nobody.post(`${link}/condolences`, form)).status;
  };
  expect([await post("True"), await post("ON"), await post("checked"), await post("false")]).toEqual([
    303, 303, 400, 303,
  ]);
  expect((await nobody.get(link)).body.match(/가족께만 \w+/g)).toEqual(["가족께만 false"]);
});

test("a link that gained a closing slash still opens", async () => {
  expect((await nobody.get(`${await newLink()}/`)).status).toBe(200);
});
