export default {
  title: "추모 영상",
};
