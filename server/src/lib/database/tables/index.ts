import type { CondolenceTables } from "./condolences";
import type { CoreTables } from "./core";
import type { HallTables } from "./halls";
import type { MonitorTables } from "./monitor";
import type { NoticeTables } from "./notice";
import type { PeopleTables } from "./people";
import type { SalesTables } from "./sales";
import type { SendingTables } from "./sending";
import type { ThanksTables } from "./thanks";
import type { VideoTables } from "./video";

export interface Tables
  extends
    CoreTables,
    PeopleTables,
    HallTables,
    VideoTables,
    NoticeTables,
    SendingTables,
    CondolenceTables,
    ThanksTables,
    MonitorTables,
    SalesTables {}
