title: {fr: Thé rouge et pain, en: Red tea and bread}
aliases: [chaï ahmar]
summary:
  fr: Du thé noir bouilli, fort et très sucré, que l’on dit rouge au Tchad, avec le pain du matin.
  en: Black tea boiled strong and very sweet, which Chad calls red, with the morning’s bread.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
occasions: [suhoor]
keeps: 0
goes_with: [td-fangassou]
art: {vessel: cup, plating: pool, sauce: clear rust}
ingredients:
  - 4 tsp black_tea
  - 3 cloves
  - 900 ml water
  - 70 g sugar
  - 300 g baguette
steps:
  - fr: Mettez l’eau, le thé et les clous de girofle dans une bouilloire et laissez bouillir 6 min.
    en: Put the water, tea and cloves in a stovetop kettle and let them boil for 6 min.
  - fr: Ajoutez le sucre, redonnez un bouillon de 2 min et versez dans de petits verres à travers une passoire.
    en: Add the sugar, boil again for 2 min and pour through a strainer into small glasses.
  - fr: Rompez la baguette et mangez-la trempée dans le thé.
    en: Break the baguette and eat it dipped in the tea.
