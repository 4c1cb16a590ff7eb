title: {fr: Dolma de sardines, en: Sardine dolma}
aliases: [dolma serdine, دولمة سردين]
summary:
  fr: Boulettes de sardine au riz et au cumin dans une sauce tomate, le déjeuner des quartiers du port.
  en: Sardine and rice balls with cumin in tomato sauce, lunch in the harbour districts.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
freezes: true
starch: {side: dz-baguette, dish: {fr: Dolma de sardines, en: Sardine dolma}, alternatives: [dz-kesra-nature, ma-pain-rond]}
art: {vessel: enamel, plating: pool, sauce: smooth red, toppings: [meatball tan, lime yellow], finish: herbs}
ingredients:
  - 800 g sardine
  - 50 g rice
  - 6 clove garlic | pilées | crushed
  - 2 tsp cumin
  - 1 egg
  - 0.5 bunch parsley | haché | chopped
  - 4 tomato | mixées | blended
  - 1 tsp harissa optional
  - 1 bay_leaf
  - 3 tbsp olive_oil
  - 300 ml water
  - 300 g baguette for_starch
  - 0.75 tsp salt | pour les boulettes | for the fish balls
  - 0.25 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Précuisez le riz 10 min à l’eau. Écaillez les sardines, levez les filets et hachez-les au couteau.
    en: Parboil the rice for 10 min. Scale and fillet the sardines and chop them with a knife.
  - fr: Liez poisson et riz avec l’œuf, le persil, du sel et la moitié de l’ail et du cumin. Formez des boulettes, mains mouillées.
    en: Bind the fish and rice with the egg, parsley, salt and half the garlic and cumin. Form balls with wet hands.
  - fr: Cuisez 10 min les tomates dans l’huile avec la harissa, le laurier et le reste d’ail et de cumin. Allongez avec l’eau et salez.
    en: Cook the tomatoes in the oil for 10 min with the harissa, bay leaf and remaining garlic and cumin. Thin with the water and add salt.
  - fr: Déposez-y les boulettes et laissez frémir 18 min en secouant la casserole plutôt qu’en remuant.
    en: Lower in the balls and simmer for 18 min, shaking the pan rather than stirring.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
