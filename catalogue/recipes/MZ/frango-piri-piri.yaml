title: {fr: Poulet piri-piri, en: Piri-piri chicken}
aliases: [frango à cafreal, galinha piri-piri, peri-peri chicken]
summary:
  fr: Poulet en crapaudine rougi de piment oiseau, grillé dans les rues de Maputo et servi avec de la xima.
  en: Flattened chicken reddened with bird’s eye chilli, grilled in Maputo’s streets and served with xima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
goes_with: [mz-salada]
starch: {side: mz-xima, dish: {fr: Poulet piri-piri, en: Piri-piri chicken}, alternatives: [tz-wali-mweupe]}
advance:
  hours: 6
  fr: Mixez les piments, l’ail, le paprika, le jus des citrons, l’huile et du sel. Enduisez le poulet aplati des deux tiers de cette pâte et mettez le tout au frais, séparément.
  en: Blend the chillies, garlic, paprika, lemon juice, oil and salt. Coat the flattened chicken with two thirds of this paste and chill both, separately.
art: {vessel: clay, plating: beside, base: ball white, toppings: [whole_chicken rust, chilli, lime yellow]}
ingredients:
  - 1.2 kg chicken
  - 8 bird_chilli
  - 6 clove garlic
  - 1 tbsp paprika
  - 2 lemon
  - 3 tbsp vegetable_oil
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: Posez le poulet sur le gril, peau vers le haut, et laissez-le 25 min à chaleur moyenne.
    en: Put the chicken on the grill, skin up, and leave it for 25 min over medium heat.
  - fr: Retournez-le et grillez-le encore 18 min, jusqu’à ce que la peau cloque et que le jus soit clair au plus épais.
    en: Turn it over and grill for another 18 min, until the skin blisters and the juices run clear at the thickest part.
  - fr: Pendant ce temps, préparez la xima en remuant la farine de maïs 18 min dans deux fois son volume d’eau frémissante.
    en: Meanwhile, make the xima by stirring the maize flour for 18 min in twice its volume of simmering water.
    for_starch: true
  - fr: Chauffez la pâte réservée 2 min et étalez-la sur le poulet découpé.
    en: Heat the reserved paste for 2 min and spread it over the jointed chicken.
