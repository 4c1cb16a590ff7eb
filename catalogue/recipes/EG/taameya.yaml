title: {fr: Taameya, en: Taameya}
aliases: [ta’meya, falafel égyptien, طعمية, فلافل]
summary:
  fr: Le falafel égyptien, fait de fèves et tout vert d’herbes, écrasé dans du pain dès le matin.
  en: Egypt’s falafel, made from fava beans and green with herbs, squashed into bread first thing in the morning.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
occasions: [friday, suhoor]
keeps: 0
goes_with: [eg-salatet-tahina, eg-salata-baladi, eg-betengan-mekhalel]
advance:
  hours: 12
  fr: Couvrez les fèves d’eau froide et laissez-les tremper, sans les cuire.
  en: Cover the broad beans with cold water and leave to soak, without cooking them.
art: {vessel: basket, plating: pile, toppings: [patty brown, tomato, leaves], finish: sesame}
ingredients:
  - 250 g dried_broad_beans | décortiquées | skinned and split
  - 0.5 leek
  - 1 bunch fresh_coriander
  - 0.5 bunch parsley
  - 4 clove garlic
  - 2 tsp cumin
  - 0.5 tsp bicarbonate
  - 2 tbsp sesame_seeds optional
  - 500 ml vegetable_oil for_frying
  - 4 pita | ou pain baladi | or baladi bread
  - 2 tomato | en tranches | sliced
  - 1 tsp salt
steps:
  - fr: Mixez les fèves bien égouttées avec le poireau, la coriandre, le persil, l’ail, le cumin et le sel, jusqu’à obtenir une pâte fine.
    en: Process the well-drained broad beans with the leek, coriander, parsley, garlic, cumin and salt to a fine paste.
  - fr: Ajoutez le bicarbonate et battez 3 min pour la rendre mousseuse.
    en: Add the bicarbonate and beat for 3 min until fluffy.
  - fr: Formez des palets de 1 cm d’épaisseur avec les doigts mouillés et parsemez-les de sésame.
    en: Shape patties 1 cm thick with wet fingers and dab them with the sesame.
  - fr: Faites-les frire 6 min par fournée dans l’huile à 170 °C en les retournant, jusqu’à ce qu’ils soient bien bruns et cuits à cœur.
    en: Fry in the oil at 170 °C for 6 min per batch, turning, until well browned and cooked through.
  - fr: Fourrez-en les pains pita avec la tomate.
    en: Stuff them into the pittas with the tomato.
