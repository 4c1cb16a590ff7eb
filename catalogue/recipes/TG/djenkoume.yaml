title: {fr: Djenkoumé au poulet, en: Djenkoumé with chicken}
aliases: [djinkoumé, pâte rouge]
summary:
  fr: Pâte rouge de maïs grillé, cuite dans le bouillon du poulet qu’elle accompagne les jours de fête.
  en: A red paste of toasted maize, cooked in the broth of the chicken that it partners on feast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 2
same_as: bj-amiwo
art: {vessel: plate, plating: beside, base: ball rust, toppings: [drumstick, tomato, onion]}
ingredients:
  - 1 kg chicken | découpé | jointed
  - 320 g maize_flour
  - 4 tomato | concassées | chopped
  - 2 onion | hachés | chopped
  - 25 g ginger | râpé | grated
  - 3 clove garlic | râpées | grated
  - 3 tbsp palm_oil
  - 1.1 l water
  - salt
steps:
  - fr: Pochez le poulet 25 min dans l’eau salée avec l’ail, le gingembre et la moitié des oignons.
    en: Poach the chicken for 25 min in the salted water with the garlic, ginger and half the onions.
  - fr: Pendant ce temps, remuez la farine de maïs 7 min dans une poêle sèche, pour la parfumer.
    en: Meanwhile, stir the maize flour in a dry pan for 7 min, to bring out its scent.
  - fr: Passez le poulet 25 min au four préchauffé à 220 °C, jusqu’à ce qu’il soit doré et que son jus soit clair.
    en: Roast the chicken in a preheated oven at 220 °C for 25 min, until golden and its juices are clear.
  - fr: Pendant ce temps, faites fondre les tomates et les oignons restants dans l’huile de palme, ajoutez le bouillon, puis la farine en pluie, et travaillez 15 min à feu doux.
    en: Meanwhile, soften the tomatoes and remaining onions in the palm oil, add the broth, then the flour in a thin stream, and work it on low for 15 min.
  - fr: Tassez dans un bol, démoulez et servez avec le poulet.
    en: Pack into a bowl, unmould and serve with the chicken.
