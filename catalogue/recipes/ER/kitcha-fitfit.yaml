title: {fr: Kitcha fit-fit, en: Kitcha fit-fit}
aliases: [kicha fitfit]
summary:
  fr: Galette complète rompue dans des oignons au beurre pimenté, servie au réveil avec du yaourt.
  en: Wholemeal flatbread broken into onions and chilli butter, served first thing with yoghurt.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
goes_with: [et-shai]
art: {vessel: enamel, plating: pile, sauce: creamy white, toppings: [chips rust], finish: spice}
ingredients:
  - 260 g wholemeal_flour
  - 200 ml water
  - 1 onion | haché fin | finely chopped
  - 2.5 tbsp niter_kibbeh
  - 2 tsp berbere
  - 250 g yoghurt optional
  - 0.5 tsp salt
steps:
  - fr: Malaxez la farine complète, l’eau et le sel, puis aplatissez la pâte de vos doigts mouillés dans une grande poêle antiadhésive froide.
    en: Mix the wholemeal flour, water and salt, then pat the dough out with wet fingers in a large, cold non-stick pan.
  - fr: Piquez-la et cuisez-la à couvert 7 min par face, à feu moyen. Rompez-la en bouchées.
    en: Prick it and cook, covered, over medium heat for 7 min a side. Break it into bites.
  - fr: Faites dorer l’oignon 5 min dans le niter kibbeh, ajoutez le berbéré, puis les morceaux, et remuez bien.
    en: Brown the onion in the niter kibbeh for 5 min, add the berbere, then the pieces, and stir well.
  - fr: Coiffez chaque bol d’une grosse cuillerée de yaourt.
    en: Cap each bowl with a big spoonful of yoghurt.
