title: {fr: Galettes de manioc et poisson frit, en: Cassava bread and fried fish}
summary:
  fr: Fines galettes souples, poisson frit et sauce d’oignons, la halte obligée de la route de Waterloo.
  en: Thin, soft cassava rounds with fried fish and onion gravy, the essential stop on the Waterloo road.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: beside, base: chapati white, sauce: onion rust, toppings: [fish caramel]}
ingredients:
  - 700 g cassava_dough | essorée | wrung dry
  - 4 bonga | vidées et écaillées | gutted and scaled
  - 400 ml vegetable_oil for_frying
  - 3 onion | émincés | sliced
  - 1 tbsp tomato_paste
  - 1 tsp chilli_powder optional
  - 150 ml water
  - salt
steps:
  - fr: Tamisez la pâte de manioc. Pressez-en une couche mince dans une poêle sèche et cuisez 4 min par face à feu moyen ; répétez et empilez sous un linge.
    en: Sift the cassava dough. Press a thin layer into a dry pan and cook for 4 min a side over medium heat; repeat and stack under a cloth.
  - fr: Incisez et salez les ethmaloses et faites-les frire 10 min par fournée dans l’huile à 180 °C. Égouttez bien.
    en: Score and salt the bonga and fry in the oil at 180 °C for 10 min per batch. Drain well.
  - fr: Avec un peu de cette huile, cuisez les oignons, le concentré de tomate et le piment 10 min, puis détendez avec l’eau.
    en: With a little of that oil, cook the onions, tomato purée and chilli powder for 10 min, then loosen with the water.
  - fr: Imbibez les galettes de sauce et couchez un poisson dessus.
    en: Soak the rounds with gravy and lay a fish on top.
