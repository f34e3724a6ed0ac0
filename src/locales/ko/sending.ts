export default {
  title: "부고 보내기",
};
