title: {fr: Soupe de semoule à l’anis, en: Semolina and aniseed soup}
aliases: [hssoua d smida, smida bel nafaa, حسوة السميدة]
summary:
  fr: Soupe douce et safranée que l’on prend avec des dattes le matin ou avant l’aube du ramadan.
  en: A mild saffron soup taken with dates in the morning or before dawn in Ramadan.
type: soup
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
occasions: [suhoor]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge yellow, toppings: [date]}
ingredients:
  - 150 g coarse_semolina
  - 1 l water
  - 350 ml milk
  - 2 tsp aniseed
  - 1 pinch saffron
  - 20 g butter
  - 12 dates
  - salt
steps:
  - fr: Faites bouillir l’eau avec le safran, le beurre et du sel.
    en: Boil the water with the saffron, butter and some salt.
  - fr: Versez la semoule en pluie en fouettant et laissez-la gonfler 12 min à feu doux.
    en: Whisk in the semolina in a steady stream and let it swell over low heat for 12 min.
  - fr: Ajoutez le lait et l’anis froissé entre les doigts, chauffez 3 min et servez avec les dattes.
    en: Add the milk and the aniseed, rubbed between your fingers, heat for 3 min and serve with the dates.
