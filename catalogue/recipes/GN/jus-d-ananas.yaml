title: {fr: Jus d’ananas, en: Guinean pineapple juice}
summary:
  fr: L’ananas de Basse-Guinée, mixé et allongé d’une infusion de ses épluchures, à boire glacé.
  en: Lower Guinea’s pineapple, blended and topped up with an infusion of its own peel, to drink iced.
type: drink
servings: 6
minutes: 70
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: frothy yellow, toppings: [fruit_cubes yellow, ice]}
ingredients:
  - 1 pineapple
  - 900 ml water
  - 50 g sugar
  - 12 ice | en cubes | cubes
steps:
  - fr: Brossez l’ananas sous l’eau et pelez-le. Faites bouillir la peau et le cœur 20 min dans l’eau avec le sucre.
    en: Scrub the pineapple under the tap and peel it. Boil the skin and core in the water with the sugar for 20 min.
  - fr: Filtrez et laissez refroidir 35 min.
    en: Strain and leave to cool for 35 min.
  - fr: Mixez la chair avec cette infusion, passez et servez mousseux sur les glaçons.
    en: Blend the flesh with this infusion, strain and serve frothy over the ice.
