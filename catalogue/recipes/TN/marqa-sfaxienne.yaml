title: {fr: Marqa sfaxienne, en: Sfax fish broth}
aliases: [marka sfaxia, market sbares, مرقة صفاقسية]
summary:
  fr: Bouillon rouge de petits poissons au cumin, versé sur du pain presque chaque jour à Sfax.
  en: A red broth of small fish and cumin, poured over bread almost daily in Sfax.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 2
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Marqa sfaxienne, en: Sfax fish broth}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: clear red orange, toppings: [fish, chilli green]}
ingredients:
  - 900 g sea_bream | très petites, vidées et écaillées | very small, gutted and scaled
  - 1 onion | râpé | grated
  - 4 clove garlic
  - 1 tbsp cumin
  - 3 tbsp tomato_paste
  - 2 tsp paprika
  - 2 green_chilli optional
  - 3 tbsp olive_oil
  - 1.2 l water
  - 340 g round_bread for_starch | d’orge de préférence | preferably barley
  - salt
steps:
  - fr: Pilez l’ail avec le cumin et du sel et frottez-en les dorades.
    en: Pound the garlic with the cumin and salt and rub it into the sea bream.
  - fr: Faites revenir l’oignon, le concentré de tomate et le paprika 6 min dans l’huile. Ajoutez l’eau et les piments, et faites bouillir 18 min.
    en: Fry the onion, tomato purée and paprika in the oil for 6 min. Add the water and chillies, and boil for 18 min.
  - fr: Baissez le feu, pochez les poissons 9 min et sortez-les entiers sur un plat.
    en: Lower the heat, poach the fish for 9 min and lift them whole on to a dish.
  - fr: Passez le bouillon dans des bols et servez le poisson à côté.
    en: Strain the broth into bowls and serve the fish on the side.
  - fr: Rompez le pain dans le bouillon.
    en: Tear the bread into the broth.
    for_starch: true
