export default {
  title: "감사 인사와 답례",
};
