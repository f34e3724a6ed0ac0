export { CatalogueScreen as default } from "@/features/thanks";
