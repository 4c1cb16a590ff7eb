title: {fr: Atangas et pain, en: Atangas with bread}
summary:
  fr: En saison, le safou, appelé ici atanga, se ramollit à l’eau chaude et s’étale sur le pain.
  en: In season the safou, called atanga here, is softened in hot water and spread on bread.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [bread_slice, aubergine purple]}
ingredients:
  - 8 safou
  - 1 baguette
  - 1 l water
  - salt
steps:
  - fr: Faites bouillir l’eau, éteignez et plongez-y les safous lavés. Sortez-les après 6 min, quand ils cèdent sous le pouce.
    en: Boil the water, switch off and drop in the washed safous. Lift them out after 6 min, when they yield to your thumb.
  - fr: Ôtez les noyaux, écrasez la pulpe sur des morceaux de baguette et salez.
    en: Remove the stones, squash the pulp on to pieces of baguette and sprinkle with salt.
