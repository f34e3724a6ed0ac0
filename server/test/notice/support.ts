import { newPhone } from "../support/people";
import type { TestServer } from "../support/test-server";

export const MOURNER = { name: "홍상주", relation: "아들" };
export const anAccount = (index = 0) => ({ bank: "004", number: `01234560123${index}`, holder: "홍상주" });

/** A hall with its notice's calls at hand. */
export async function newNotice(server: TestServer) {
  const people = await server.newHall();
  const path = `/halls/${people.hall.id}/notice`;
  const edit = (changes: object, rest = {}, person = people.family) => person.patch(path, { changes, ...rest });
  return {
    ...people,
    path,
    edit,
    read: async (person = people.family) => (await person.get(path)).body,
    async publish(changes = {}) {
      const { status, body } = await edit({ mourners: [MOURNER], ...changes });
      if (status !== 200) throw new Error(`The edit was refused: ${JSON.stringify(body)}`);
      return (await people.family.post(`${path}/publish`)).body;
    },
    async addSibling() {
      const sibling = await server.signedIn(newPhone());
      const member = { hallId: people.hall.id, userId: sibling.user.id, role: "family" as const };
      await server.db.insertInto("hallMembers").values(member).execute();
      return sibling;
    },
  };
}
