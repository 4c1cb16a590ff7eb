title: {fr: Chorba de lentilles, en: Tunisian lentil soup}
aliases: [chorba aades, شربة عدس]
summary:
  fr: Soupe d’hiver à l’ail, au carvi et à la harissa, où les lentilles corail remplacent ici les brunes pour cuire plus vite.
  en: A winter soup with garlic, caraway and harissa, with red lentils standing in for brown ones to cook faster.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
starch: {side: dz-baguette, dish: {fr: Chorba de lentilles, en: Tunisian lentil soup}, alternatives: [ma-pain-rond]}
art: {vessel: bowl, plating: pool, sauce: creamy rust, toppings: [lime yellow], finish: spice}
ingredients:
  - 250 g red_lentils
  - 1 onion | râpé | grated
  - 1 carrot | râpée | grated
  - 4 clove garlic
  - 1 tbsp tomato_paste
  - 2 tsp harissa optional
  - 1 tsp caraway
  - 3 tbsp olive_oil
  - 1.4 l water | bouillante | boiling
  - 1 lemon
  - 1 baguette for_starch
  - salt
steps:
  - fr: Remuez 3 min sur le feu l’huile, l’oignon, la carotte, le concentré de tomate et la harissa.
    en: Stir the oil, onion, carrot, tomato purée and harissa over the heat for 3 min.
  - fr: Ajoutez les lentilles lavées et l’eau, et faites bouillir 17 min, jusqu’à ce qu’elles tombent en purée.
    en: Add the washed lentils and the water, and boil for 17 min, until they break down.
  - fr: Pilez l’ail et le carvi avec du sel, fouettez-les dans la soupe et laissez 2 min de plus.
    en: Pound the garlic and caraway with salt, whisk into the soup and leave for 2 min more.
  - fr: Servez avec beaucoup de citron.
    en: Serve with plenty of lemon.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
