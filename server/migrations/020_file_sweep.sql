-- When the sweep first found that no row refers to the file.
alter table files add column unused_since timestamptz;
