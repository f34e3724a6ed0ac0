-- A starting gift's price is an example until an admin saves one, even the same.
alter table gift_items add column example_price boolean not null default false;

update gift_items set example_price = true
where (id, price) in (('towels', 15000), ('tea', 22000), ('rice-cakes', 25000), ('honey', 30000));
