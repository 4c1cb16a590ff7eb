title: {fr: Escargots au piment, en: Peppered snails}
aliases: [igbin]
summary:
  fr: Escargots géants, fermes sous la dent, dans un hachis de piment, la bouchée de luxe des réceptions.
  en: Giant snails, firm to the bite, in a coarse pepper sauce, the luxury morsel at receptions.
type: starter
servings: 4
minutes: 75
frequency: rare
occasions: [ceremony]
keeps: 2
freezes: true
art: {vessel: plate, plating: pile, sauce: chunky red, toppings: [snail, onion, chilli]}
ingredients:
  - 1.5 kg snails | géants, pesés en coquille, puis décoquillés et vidés | giant, weighed in the shell, then shelled and gutted
  - 3 lime
  - 2 red_pepper
  - 2 scotch_bonnet
  - 2 onion
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Fendez les escargots et frottez-les de sel et du jus des citrons verts, en rinçant, jusqu’à ce qu’ils ne soient plus visqueux.
    en: Split the snails and scrub them with salt and the juice of the limes, rinsing, until no longer slimy.
  - fr: Cuisez-les 30 min à l’eau bouillante ; ils doivent être cuits à cœur et rester croquants.
    en: Cook them in boiling water for 30 min; they must be done right through yet stay crunchy.
  - fr: Pilez grossièrement les poivrons et les piments et faites-les frire 10 min dans l’huile avec les oignons en anneaux.
    en: Roughly pound the red peppers and Scotch bonnets and fry them in the oil for 10 min with the onion rings.
  - fr: Salez, ajoutez les escargots et laissez-les s’enrober 6 min à feu doux.
    en: Season, add the snails and let them take up the sauce over low heat for 6 min.
