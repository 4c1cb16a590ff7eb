title: {fr: Akara, en: Akara}
aliases: [kosai, bean cakes]
summary:
  fr: Beignets de niébé fouetté, piqués d’oignon et de piment, achetés brûlants au coin de la rue le matin.
  en: Whipped bean fritters flecked with onion and chilli, bought piping hot on the corner in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 85
frequency: everyday
occasions: [iftar]
keeps: 0
goes_with: [ng-agidi, za-sliced-bread]
same_as: gh-koose
art: {vessel: basket, plating: pile, toppings: [fritter orange, onion, chilli]}
ingredients:
  - 280 g black_eyed_peas
  - 1 onion | haché fin | finely chopped
  - 0.5 red_pepper
  - 1 scotch_bonnet optional | épépiné et haché | seeded and chopped
  - 140 ml water
  - 600 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Mouillez le niébé, frottez-le pour le dépouiller de ses peaux, rincez-le et laissez-le gonfler 30 min dans de l’eau tiède.
    en: Wet the black-eyed beans, rub off their skins, rinse and leave to swell in warm water for 30 min.
  - fr: Égouttez-le et mixez-le avec le poivron et l’eau mesurée en une pâte épaisse et très fine.
    en: Drain and blend with the red pepper and the measured water to a thick, very fine paste.
  - fr: Fouettez 5 min, jusqu’à ce qu’une goutte de pâte flotte sur l’eau. Ajoutez seulement alors l’oignon, le piment et le sel.
    en: Whisk for 5 min, until a drop of batter floats on water. Only then add the onion, Scotch bonnet and salt.
  - fr: Glissez des cuillerées dans l’huile à 170 °C et comptez 6 min par fournée, en retournant, pour des beignets roux et cuits à cœur.
    en: Slide spoonfuls into the oil at 170 °C and allow 6 min per batch, turning, for fritters that are russet and cooked through.
