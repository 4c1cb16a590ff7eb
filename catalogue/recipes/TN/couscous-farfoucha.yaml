title: {fr: Farfoucha, en: Farfoucha}
aliases: [couscous au fenouil, kosksi bel besbes, فرفوشة, كسكسي بالبسباس]
summary:
  fr: Couscous sans bouillon, mêlé de fanes de fenouil et de harissa, préparé en hiver dans le Sahel.
  en: A brothless couscous tossed with fennel fronds and harissa, made in winter on the Sahel coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 2
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: couscous khaki, toppings: [chilli green, leaves], finish: herbs}
ingredients:
  - 320 g couscous
  - 500 g fennel | surtout les fanes | mostly fronds
  - 1 bunch spring_onion
  - 4 clove garlic | pilé | pounded
  - 2 tbsp tomato_paste
  - 1 tbsp harissa optional
  - 2 tsp tabil
  - 5 tbsp olive_oil
  - 400 ml water
  - salt
steps:
  - fr: Hachez finement le fenouil et le vert des oignons nouveaux et faites-les tomber 15 min dans le haut du couscoussier.
    en: Finely chop the fennel and the spring onion tops and wilt them in the top of a steamer for 15 min.
  - fr: Étalez par-dessus le couscous imbibé de la moitié de l’eau et cuisez 25 min.
    en: Spread over them the couscous, soaked with half the water, and steam for 25 min.
  - fr: Pendant ce temps, faites revenir le blanc des oignons dans l’huile, ajoutez concentré de tomate, harissa, ail, tabil, sel et le reste d’eau, et réduisez 12 min.
    en: Meanwhile, fry the onion whites in the oil, add the tomato purée, harissa, garlic, tabil, salt and remaining water, and reduce for 12 min.
  - fr: Brassez graine, verdure et sauce jusqu’à obtenir une couleur uniforme et laissez 5 min sous un linge.
    en: Toss the grains, greens and sauce to an even colour and leave under a cloth for 5 min.
