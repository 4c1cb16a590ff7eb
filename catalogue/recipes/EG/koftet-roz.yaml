title: {fr: Koftet roz, en: Koftet roz}
aliases: [kofta au riz, كفتة رز, كفتة الأرز]
summary:
  fr: Doigts de viande et de riz moulu, pleins d’aneth, frits puis mijotés à la tomate, un plat de grand-mère.
  en: Fingers of meat and ground rice, full of dill, fried and then simmered in tomato as grandmothers do.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Koftet roz, en: Koftet roz}, alternatives: [eg-roz-bil-shareya, eg-roz-abyad]}
art: {vessel: enamel, plating: pool, sauce: smooth red, toppings: [sausage brown], finish: herbs}
ingredients:
  - 350 g minced_beef | maigre | lean
  - 160 g rice_flour | grossière | coarse
  - 1 onion
  - 1 bunch dill
  - 1 bunch fresh_coriander
  - 5 clove garlic | pilées | crushed
  - 1 tin tinned_tomatoes | mixées | blended
  - 400 ml water
  - 400 ml vegetable_oil for_frying
  - 3 pita for_starch | ou pain baladi | or baladi bread
  - 1 tsp salt | pour les koftas | for the kofta
  - salt
steps:
  - fr: Broyez au robot l’oignon, l’aneth et la coriandre, puis le bœuf haché, la farine de riz et le sel mesuré, en une pâte verte.
    en: Process the onion, dill and coriander, then the minced beef, rice flour and measured salt, into a green paste.
  - fr: Roulez des doigts de 6 cm et faites-les frire 5 min par fournée dans l’huile chaude, jusqu’à obtenir une croûte sombre.
    en: Roll 6 cm fingers and fry in the hot oil for 5 min per batch, until darkly crusted.
  - fr: Dans une casserole, faites revenir l’ail avec une goutte d’huile, ajoutez les tomates, l’eau et du sel et laissez bouillir 10 min.
    en: In a saucepan, fry the garlic in a drop of the oil, add the tomatoes, water and salt and boil for 10 min.
  - fr: Laissez-y gonfler les koftas 20 min à feu doux.
    en: Let the kofta swell in it over low heat for 20 min.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
