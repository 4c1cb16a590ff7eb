title: {fr: Karkadé d’Assouan, en: Aswan karkadeh}
aliases: [karkade, كركديه]
summary:
  fr: Hibiscus macéré à froid, rouge rubis, avec lequel on trinque aux mariages de Haute-Égypte.
  en: Cold-steeped ruby hibiscus, raised as a toast at Upper Egyptian weddings.
type: drink
servings: 6
minutes: 10
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
advance:
  hours: 8
  fr: Rincez l’hibiscus et laissez-le macérer dans l’eau au réfrigérateur.
  en: Rinse the hibiscus and steep it in the water in the fridge.
art: {vessel: glass, plating: pool, sauce: clear crimson, toppings: [ice]}
ingredients:
  - 60 g dried_hibiscus
  - 1.5 l water
  - 110 g sugar
  - 12 ice | en cubes | cubes
steps:
  - fr: Passez la macération à travers un linge, sans presser les fleurs.
    en: Pass the infusion through a cloth, without squeezing the flowers.
  - fr: Ajoutez le sucre et remuez 2 min, jusqu’à ce qu’il soit dissous.
    en: Stir in the sugar for 2 min, until dissolved.
  - fr: Versez sur les glaçons dans de grands verres.
    en: Pour over the ice in tall glasses.
