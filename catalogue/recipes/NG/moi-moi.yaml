title: {fr: Moi moi, en: Moi moi}
aliases: [moin moin, moyin moyin, olele, alale]
summary:
  fr: Flan de niébé au poivron cuit à la vapeur, avec un œuf caché dedans, pour le petit-déjeuner du samedi.
  en: Steamed bean and pepper pudding with egg hidden inside, made for Saturday breakfast.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 115
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
goes_with: [ng-ogi, ng-agidi]
art: {vessel: leaf, plating: pile, toppings: [square orange, egg, parcel]}
ingredients:
  - 300 g black_eyed_peas
  - 2 red_pepper
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 3 tbsp vegetable_oil
  - 2 tbsp ground_crayfish
  - 2 egg optional
  - 400 ml water
  - 1 tsp salt
steps:
  - fr: Trempez le niébé 20 min, frottez-le entre vos paumes et rincez-le jusqu’à ce que toutes les peaux soient parties.
    en: Soak the black-eyed beans for 20 min, rub them between your palms and rinse until all the skins have floated off.
  - fr: Pendant ce temps, faites durcir les œufs 10 min, écalez-les et coupez-les en quartiers.
    en: Meanwhile, hard-boil the eggs for 10 min, then shell and quarter them.
  - fr: Mixez le niébé avec les poivrons, l’oignon, le piment et l’eau jusqu’à ne plus sentir de grain. Incorporez l’huile et la poudre de crevettes, salez.
    en: Blend the beans with the red peppers, onion, Scotch bonnet and water until no grit remains. Beat in the oil and ground crayfish and season.
  - fr: Remplissez des ramequins aux trois quarts, enfoncez-y les œufs et couvrez de papier d’aluminium.
    en: Fill ramekins three-quarters full, push in the egg and cover with foil.
  - fr: Cuisez 50 min à la vapeur, jusqu’à ce qu’une lame ressorte presque sèche. Attendez 10 min pour démouler.
    en: Steam for 50 min, until a knife comes out almost clean. Wait 10 min before turning out.
