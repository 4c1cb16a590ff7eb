title: {fr: Bolti machwi bel radda, en: Bolti mashwi bel radda}
aliases: [samak mashwi, tilapia grillé au son, بلطي مشوي بالردة, سمك مشوي]
summary:
  fr: Tilapia noirci dans une croûte de son puis trempé dans une eau citronnée, le déjeuner du marché aux poissons.
  en: Tilapia blackened in a bran crust, then dipped in lime water, lunch from the fish market.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
occasions: [friday]
keeps: 1
goes_with: [eg-salata-baladi, eg-salatet-tahina, eg-baba-ghanoug]
starch: {side: eg-pain-baladi, dish: {fr: Bolti machwi bel radda, en: Bolti mashwi bel radda}, alternatives: [eg-roz-abyad]}
art: {vessel: enamel, plating: pile, toppings: [fish dark_brown, lime, leaves]}
ingredients:
  - 1.4 kg tilapia | vidés, non écaillés | gutted, scales on
  - 8 clove garlic
  - 1 tbsp cumin
  - 1 green_chilli optional
  - 4 lime
  - 60 g wholemeal_flour | à la place du son de blé | in place of wheat bran
  - 200 ml water | chaude | hot
  - 1 bunch rocket optional
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - 1.5 tsp salt
steps:
  - fr: Pilez l’ail, le cumin, le piment et le sel. Garnissez le ventre des tilapias des deux tiers et roulez-les dans la farine complète.
    en: Pound the garlic, cumin, chilli and salt. Fill the tilapia bellies with two thirds of it and roll them in the wholemeal flour.
  - fr: Posez-les sur une plaque en fonte brûlante, 10 min par face, jusqu’à ce que la croûte soit noire et la chair opaque à l’arête.
    en: Lay them on a scorching iron griddle for 10 min a side, until the crust is black and the flesh opaque at the bone.
  - fr: Délayez le reste d’ail dans l’eau avec le jus des citrons verts. Retournez-y les poissons et laissez reposer 5 min à couvert.
    en: Stir the remaining garlic into the water with the lime juice. Turn the fish in it and leave, covered, for 5 min.
  - fr: Soulevez et jetez la peau brûlée ; servez la chair avec la roquette.
    en: Lift off and discard the burnt skin; serve the flesh with the rocket.
  - fr: Présentez les pains pita à côté.
    en: Serve the pittas alongside.
    for_starch: true
