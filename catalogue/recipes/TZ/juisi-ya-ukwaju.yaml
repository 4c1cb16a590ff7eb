title: {fr: Juisi ya ukwaju, en: Juisi ya ukwaju}
summary:
  fr: Jus de tamarin glacé à la cardamome, vendu en bouteilles aux heures les plus chaudes.
  en: Iced tamarind juice with cardamom, sold by the bottle in the hottest hours.
type: drink
servings: 6
minutes: 55
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear brown, toppings: [ice]}
ingredients:
  - 150 g tamarind
  - 1.4 l water
  - 4 cardamom | gousses | pods
  - 110 g sugar
  - 200 g ice
steps:
  - fr: Faites bouillir le tamarin et la cardamome 10 min dans la moitié de l’eau et laissez refroidir 35 min.
    en: Boil the tamarind and cardamom in half the water for 10 min and cool for 35 min.
  - fr: Frottez la pulpe à travers une passoire pour laisser noyaux et fibres.
    en: Rub the pulp through a sieve, leaving the stones and fibres behind.
  - fr: Mixez avec le sucre et le reste de l’eau, puis versez sur les glaçons.
    en: Blend with the sugar and remaining water, then pour over the ice.
