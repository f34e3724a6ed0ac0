import type { HallDetail, Installation, User } from "@memorial/domain";

export const HALL_ID = "11111111-1111-4111-8111-111111111111";

export const aUser = (changes: Partial<User> = {}): User => ({
  id: "22222222-2222-4222-8222-222222222222",
  role: "family",
  phone: "01000000001",
  email: null,
  name: null,
  hallIds: [HALL_ID],
  createdAt: "2027-01-05T00:00:00.000Z",
  ...changes,
});

export const aHall = (changes: Partial<HallDetail> = {}): HallDetail => ({
  id: HALL_ID,
  deceasedName: "홍길동",
  room: "1호실",
  startDate: "2027-01-05",
  endDate: "2027-01-07",
  status: "active",
  ownerUserId: aUser().id,
  createdBy: "33333333-3333-4333-8333-333333333333",
  createdAt: "2027-01-05T00:00:00.000Z",
  standing: "chief",
  portraitUrl: null,
  noticeState: "draft",
  videoState: null,
  counts: {
    noticesSent: 0,
    mediaItems: 0,
    messages: 0,
    visits: 0,
    thanked: 0,
    gifts: 0,
    giftsDelivered: 0,
    displays: 0,
  },
  ...changes,
});

export const anInstallation = (changes: Partial<Installation> = {}): Installation => ({
  funeralHome: { name: "예시 장례식장", address: "서울특별시 예시구 예시로 1", phone: "0200000000" },
  trial: false,
  emailSignIn: true,
  ...changes,
});
