export default {
  title: "배송 현황",
};
