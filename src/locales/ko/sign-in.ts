export default {
  title: "로그인",
};
