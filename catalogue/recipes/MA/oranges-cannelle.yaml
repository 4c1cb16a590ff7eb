title: {fr: Oranges à la cannelle, en: Oranges with cinnamon}
aliases: [limoun bel qarfa, ليمون بالقرفة]
summary:
  fr: Rondelles d’orange glacées à la cannelle, la fin habituelle d’un repas de tajine.
  en: Chilled orange slices with cinnamon, the usual ending to a tagine meal.
type: dessert
servings: 4
minutes: 30
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: pile, toppings: [orange, mint], finish: spice}
ingredients:
  - 5 orange
  - 1 tbsp orange_blossom_water
  - 1 tbsp icing_sugar
  - 1 tsp cinnamon
  - 2 sprig mint optional
steps:
  - fr: Retirez l’écorce et toute la peau blanche des oranges, tranchez-les et ôtez les pépins.
    en: Remove the peel and all the white pith from the oranges, slice them and pick out the pips.
  - fr: Disposez-les en rosace, mouillez de fleur d’oranger et mettez 20 min au froid.
    en: Fan them on a plate, moisten with the orange blossom water and chill for 20 min.
  - fr: Tamisez dessus le sucre glace et la cannelle, et ajoutez la menthe effeuillée.
    en: Sift over the icing sugar and cinnamon, and add the mint leaves.
