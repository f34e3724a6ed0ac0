export default {
  title: "빈소 모니터",
};
