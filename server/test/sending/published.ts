export const MOURNERS = [
  { name: "홍철수", relation: "아들", phone: "01000000001" },
  { name: "박민수", relation: "사위" },
];

/** Fills in and publishes a hall's notice. */
export async function publishedFuneral(server, changes = {}) {
  const funeral = await server.newHall();
  const path = `/halls/${funeral.hall.id}/notice`;
  const edit = async (changes) => {
    const { status, body } = await funeral.family.patch(path, { changes });
    if (status !== 200) throw new Error(JSON.stringify(body));
  };
  await edit({ sex: "male", mourners: MOURNERS, departure: { day: funeral.hall.endDate, time: "07:30" }, ...changes });
  const { body: notice } = await funeral.family.post(`${path}/publish`);
  const send = (phones, more = {}, sender = funeral.family) =>
    sender.post(`${path}/sends`, { recipients: phones.map((phone) => ({ phone })), ...more });
  const rows = async (query = "") => (await funeral.family.get(`${path}/sends${query}`)).body.items;
  const statuses = async () => (await rows()).map((row) => row.status);
  return { ...funeral, path, notice, edit, send, rows, statuses };
}
