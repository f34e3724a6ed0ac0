-- Thanking a number, or erasing one, finds its records without reading the whole hall's.
create index on condolences (hall_id, phone) where phone is not null;
