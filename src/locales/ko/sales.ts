export default {
  title: "매출",
};
