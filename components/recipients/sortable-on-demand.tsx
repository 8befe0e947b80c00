// A phone carries the drag libraries in its bundle, so only the web twin has anything to wait for.
export { SortableList as SortableOnDemand } from "./sortable-list";
