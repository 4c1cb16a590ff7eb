title: {fr: Patates douces pilées à l’arachide, en: Sweet potato mash with groundnut paste}
aliases: [amukeke]
summary:
  fr: Purée de patates douces à l’arachide, le petit-déjeuner du Teso, faite ici de tranches fraîches plutôt que séchées au soleil.
  en: Sweet potatoes mashed with peanut, the breakfast of Teso, made here with fresh slices instead of sun-dried ones.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: regional
keeps: 2
goes_with: [ke-chai]
art: {vessel: calabash, plating: crown, base: mash beige, toppings: [peanut]}
ingredients:
  - 1 kg sweet_potato | à chair blanche | white-fleshed
  - 300 ml water
  - 4 tbsp peanut_paste
  - salt
steps:
  - fr: Tranchez finement les patates douces pelées et cuisez-les 18 min à couvert avec l’eau.
    en: Thinly slice the peeled sweet potatoes and cook, covered, in the water for 18 min.
  - fr: Prélevez le peu de liquide restant pour délayer la pâte d’arachide avec une pointe de sel.
    en: Pour off the little liquid left and use it to thin the peanut butter, with a touch of salt.
  - fr: Reversez sur les tranches et pilez grossièrement, en laissant des morceaux.
    en: Pour back over the slices and pound roughly, leaving some lumps.
