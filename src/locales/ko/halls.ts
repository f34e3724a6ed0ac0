export default {
  title: "추모관",
};
