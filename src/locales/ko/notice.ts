export default {
  title: "부고",
};
