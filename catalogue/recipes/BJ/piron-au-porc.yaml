title: {fr: Piron et porc grillé, en: Piron with grilled pork}
aliases: [èba, hanlan]
summary:
  fr: Porc épicé et pâte de gari faite dans son jus, la sortie du week-end à Porto-Novo et Adjarra.
  en: Spiced pork and a gari dough made with its juices, the weekend outing in Porto-Novo and Adjarra.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 1
art: {vessel: leaf, plating: beside, base: ball beige, toppings: [meat caramel, onion purple, chilli green]}
ingredients:
  - 700 g pork | échine, en morceaux | neck, in pieces
  - 320 g gari
  - 4 clove garlic
  - 20 g ginger
  - 2 bay_leaf
  - 1 tsp black_pepper
  - 1 red_onion
  - 3 green_chilli optional
  - 1 l water
  - salt
steps:
  - fr: Massez le porc avec l’ail et le gingembre pilés, le poivre et du sel. Cuisez-le 45 min à couvert dans l’eau avec le laurier.
    en: Rub the pork with the pounded garlic and ginger, the black pepper and salt. Cook it covered in the water with the bay leaves for 45 min.
  - fr: Égouttez la viande et grillez-la 15 min sur la braise, jusqu’à ce que le gras croustille.
    en: Drain the meat and grill it over embers for 15 min, until the fat crackles.
  - fr: Refaites bouillir le jus sans le laurier, versez-y le gari et travaillez 4 min, jusqu’à ce que le piron fasse bloc.
    en: Bring the liquid back to the boil without the bay, pour in the gari and work it for 4 min, until the piron comes together.
  - fr: Écrasez les piments verts avec du sel, émincez l’oignon et disposez-les près du porc et du piron.
    en: Crush the green chillies with salt, slice the onion and set them beside the pork and piron.
