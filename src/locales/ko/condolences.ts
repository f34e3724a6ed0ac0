export default {
  title: "조문",
};
