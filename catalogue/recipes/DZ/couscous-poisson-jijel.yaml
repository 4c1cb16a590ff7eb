title: {fr: Couscous d’orge au poisson, en: Barley couscous with fish}
aliases: [seksou bel hout, couscous de Jijel, كسكس بالحوت]
summary:
  fr: Sur la côte de Jijel et de Collo, le mérou remplace la viande sur un couscous d’orge des repas de famille.
  en: On the Jijel and Collo coast, grouper takes the place of meat on barley couscous at family meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: regional
keeps: 2
art: {vessel: enamel, plating: crown, base: couscous tan, toppings: [fish_steak, courgette, chilli green]}
ingredients:
  - 300 g barley_couscous
  - 700 g grouper | en darnes | in steaks
  - 1 onion | râpé | grated
  - 4 clove garlic | pilées | crushed
  - 3 tomato | râpées | grated
  - 2 courgette | en quartiers | quartered
  - 2 green_chilli optional
  - 2 tsp paprika
  - 1 tsp cumin
  - 3 tbsp olive_oil
  - 1.2 l water
  - salt
steps:
  - fr: Frottez le mérou de cumin, de sel et de la moitié de l’ail, et gardez-le au frais.
    en: Rub the grouper with the cumin, salt and half the garlic, and keep it chilled.
  - fr: Faites réduire 10 min l’oignon, les tomates, le paprika et le reste d’ail dans la moitié de l’huile. Ajoutez l’eau et salez.
    en: Reduce the onion, tomatoes, paprika and remaining garlic in half the oil for 10 min. Add the water and season.
  - fr: Humectez le couscous d’orge et cuisez-le 20 min à la vapeur de cette sauce. Mouillez-le de nouveau, jetez courgettes et piments dans la marmite et recommencez 20 min.
    en: Dampen the barley couscous and steam it over this sauce for 20 min. Wet it again, drop the courgettes and chillies into the pot and repeat for 20 min.
  - fr: Ôtez le panier et pochez le poisson 10 min à frémissement, jusqu’à ce qu’il se détache de l’arête.
    en: Lift off the steamer and poach the fish at a simmer for 10 min, until it parts from the bone.
  - fr: Travaillez la graine avec le reste d’huile, imbibez-la de sauce filtrée et couchez-y darnes et légumes.
    en: Work the remaining oil into the grains, soak with strained sauce and lay the steaks and vegetables on top.
