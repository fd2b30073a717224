/** The same name whatever its case, outer spaces and the way its accents are encoded. */
export const foldName = (name: string) => name.trim().normalize().toLowerCase();
