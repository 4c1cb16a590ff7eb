title: {fr: Pintade grillée de Bolgatanga, en: Bolgatanga grilled guinea fowl}
aliases: [akonfem]
summary:
  fr: Pintade fumée lentement sur le gril et frottée d’épices, la spécialité des soirées du Nord, avec de l’igname rôtie.
  en: Guinea fowl slowly smoked on the grill and rubbed with spice, the northern evening speciality, with roast yam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
festive: true
frequency: regional
keeps: 3
goes_with: [gh-green-pepper-sauce]
art: {vessel: board, plating: beside, base: tubers tan, toppings: [whole_chicken brown, onion], finish: spice}
ingredients:
  - 1 guinea_fowl
  - 900 g yam
  - 2 tbsp peanut_oil
  - 2 tbsp suya_spice
  - 1 tsp ground_ginger
  - 1 onion
  - salt
steps:
  - fr: Fendez la pintade le long du dos, ouvrez-la et frottez-la de sel et de gingembre.
    en: Split the guinea fowl along the back, open it out and rub with salt and the ginger.
  - fr: Cuisez-la 50 min à côté des braises, couvercle fermé, en la lustrant d’huile d’arachide, jusqu’à ce que le jus soit clair.
    en: Cook it beside the coals for 50 min with the lid down, glossing it with the peanut oil, until the juices run clear.
  - fr: Pendant ce temps, rôtissez l’igname pelée, en tranches épaisses, 35 min sur la même grille.
    en: Meanwhile, roast the peeled yam in thick slices on the same rack for 35 min.
  - fr: Couvrez la volaille d’épices à suya, saisissez-la 3 min sur le feu et découpez-la sur l’oignon émincé, avec l’igname.
    en: Cover the bird with the suya spice, sear over the fire for 3 min and chop it onto the sliced onion, with the yam.
