title: {fr: Dabléni chaud, en: Hot dableni}
aliases: [dabileni, da bilenni]
summary:
  fr: L’hibiscus servi brûlant avec du girofle, à la rupture du jeûne et les matins d’harmattan.
  en: Hibiscus served piping hot with cloves, to break the fast and on harmattan mornings.
type: drink
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear crimson, toppings: []}
ingredients:
  - 25 g dried_hibiscus
  - 1 l water
  - 4 cloves
  - 1 lemongrass
  - 70 g sugar
steps:
  - fr: Faites bouillir l’eau 4 min avec les clous de girofle et la citronnelle nouée.
    en: Boil the water with the cloves and knotted lemongrass for 4 min.
  - fr: Ajoutez l’hibiscus lavé et laissez frémir 5 min, jusqu’à obtenir un rouge profond.
    en: Add the washed hibiscus and simmer for 5 min, to a deep red.
  - fr: Passez dans une théière, faites-y fondre le sucre et buvez très chaud.
    en: Strain into a teapot, melt in the sugar and drink very hot.
