export default {
  title: "설정",
};
