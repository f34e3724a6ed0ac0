export default {
  title: "받는 분",
};
