title: {fr: Sauce assrokouin, en: Assrokouin sauce}
aliases: [asslôkouin, sauce pomme sauvage]
summary:
  fr: Sauce filante d’amandes de pomme sauvage au poisson fumé, servie dans le Sud avec le lafou, une pâte de manioc.
  en: A stretchy sauce of wild mango kernels and smoked fish, served in the south with lafou, a cassava dough.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
freezes: true
starch: {side: bj-lafou, dish: {fr: Sauce assrokouin, en: Assrokouin sauce}, alternatives: [bj-pate-de-mais, bj-telibo-nature]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: smooth khaki, toppings: [smoked_fish, chilli green]}
ingredients:
  - 50 g ogbono | en poudre | powdered
  - 200 g smoked_fish | sans arêtes | boned
  - 1 tomato
  - 1 onion
  - 2 green_chilli optional
  - 1 tbsp soumbala
  - 2 tbsp palm_oil
  - 700 ml water | pour la sauce | for the sauce
  - 300 g cassava_flour for_starch | fermentée (lafou) | fermented (lafou)
  - salt
steps:
  - fr: Mettez dans l’eau la tomate et l’oignon écrasés, le soumbala, les piments et le poisson fumé. Salez et faites bouillir 8 min.
    en: Put the crushed tomato and onion, locust beans, chillies and smoked fish in the water. Season and boil for 8 min.
  - fr: Lissez l’ogbono dans un bol avec l’huile de palme, fouettez-le dans le bouillon et laissez mousser 12 min à découvert.
    en: Smooth the ogbono in a bowl with the palm oil, whisk it into the broth and let it foam, uncovered, for 12 min.
  - fr: Pendant ce temps, battez la farine de manioc dans deux fois son volume d’eau bouillante et cuisez-la 10 min, jusqu’à ce qu’elle soit lisse et brillante. Ce lafou accompagne la sauce.
    en: Meanwhile, beat the cassava flour into twice its volume of boiling water and cook for 10 min, until smooth and shiny. This lafou goes with the sauce.
    for_starch: true
  - fr: Servez chaud, quand la sauce fait de longs fils.
    en: Serve hot, while the sauce pulls into long threads.
