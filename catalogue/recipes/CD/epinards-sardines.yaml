title: {fr: Épinards aux sardines, en: Spinach with sardines}
summary:
  fr: Des épinards à la tomate où l’on écrase une boîte de sardines, un repas de semaine vite prêt.
  en: Spinach and tomato with tinned sardines mashed in, a weekday meal that is soon ready.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Épinards aux sardines, en: Spinach with sardines}, alternatives: [cd-fufu-mais-manioc, cd-chikwangue]}
art: {vessel: clay, plating: beside, base: rice white, sauce: leafy green, toppings: [small_fish]}
ingredients:
  - 700 g spinach
  - 2 tin tinned_sardines
  - 2 tomato
  - 1 onion
  - 4 spring_onion
  - 2 clove garlic
  - 1 pinch nutmeg
  - 2 tbsp vegetable_oil
  - 320 g rice for_starch
  - salt
steps:
  - fr: Faites revenir 7 min dans l’huile l’oignon, les oignons verts, l’ail et les tomates, tous hachés.
    en: Fry the onion, spring onions, garlic and tomatoes, all chopped, for 7 min in the hot oil.
  - fr: Pendant ce temps, mettez le riz rincé sur le feu avec une fois et demie son volume d’eau salée et laissez-le 18 min à couvert, à feu doux.
    en: Meanwhile, set the rinsed rice on the heat with one and a half times as much salted water and leave it covered for 18 min on low.
    for_starch: true
  - fr: Ajoutez à la tomate les épinards lavés et coupés, et laissez leur eau s’évaporer 10 min à feu vif.
    en: Add the washed, cut spinach to the tomato, and let its water boil away for 10 min on a high flame.
  - fr: Écrasez-y les sardines, assaisonnez de muscade et de sel et chauffez encore 3 min.
    en: Mash in the sardines, season with the nutmeg and salt and heat for another 3 min.
