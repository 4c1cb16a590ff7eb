title: {fr: Chorba au poulpe, en: Octopus and barley soup}
aliases: [tchich bel karnit, chorba karnit, تشيش بالقرنيط]
summary:
  fr: Soupe d’orge concassée au poulpe, le dîner d’hiver des pêcheurs de Kerkennah.
  en: Cracked barley soup with octopus, the winter supper of Kerkennah fishermen.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: regional
occasions: [iftar]
keeps: 2
freezes: true
goes_with: [tn-brik-oeuf]
art: {vessel: clay, plating: pool, sauce: minced rust, toppings: [octopus, lime yellow]}
ingredients:
  - 650 g octopus | nettoyé | cleaned
  - 220 g barley_grits
  - 1 onion | haché | chopped
  - 5 clove garlic | pilé | pounded
  - 3 tbsp tomato_paste
  - 2 tsp harissa optional
  - 1 tbsp cumin
  - 4 tbsp olive_oil
  - 2.2 l water
  - 1 lemon
  - salt
steps:
  - fr: Coupez le poulpe en bouchées et laissez-le rendre son eau 10 min dans l’huile avec l’oignon.
    en: Cut the octopus into mouthfuls and let it give up its liquid in the oil with the onion for 10 min.
  - fr: Ajoutez le concentré de tomate, la harissa et l’eau. Laissez cuire à couvert 50 min à feu doux, jusqu’à ce qu’il s’attendrisse.
    en: Add the tomato purée, harissa and water. Cook, covered, for 50 min over low heat, until it softens.
  - fr: Jetez-y la semoule d’orge rincée et cuisez 25 min en tournant souvent.
    en: Throw in the rinsed barley grits and cook for 25 min, stirring often.
  - fr: Terminez par l’ail et le cumin, salez au besoin et servez avec le citron.
    en: Finish with the garlic and cumin, add salt if needed and serve with the lemon.
