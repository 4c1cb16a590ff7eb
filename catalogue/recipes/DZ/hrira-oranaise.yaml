title: {fr: Hrira oranaise, en: Oran hrira}
aliases: [harira oranaise, hrira wahrania, حريرة وهرانية]
summary:
  fr: Velouté de légumes moulinés et d’agneau, marqué par le carvi, la soupe du ramadan dans l’Ouest.
  en: A velvety soup of milled vegetables and lamb, marked by caraway, for Ramadan in the west.
type: soup
meals: [dinner]
servings: 4
minutes: 85
frequency: regional
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [dz-maakouda, dz-bourek, ma-dattes-lait, dz-kalb-el-louz]
starch: {side: ma-pain-rond, dish: {fr: Hrira oranaise, en: Oran hrira}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: smooth orange, toppings: [meat, lime yellow], finish: herbs}
ingredients:
  - 250 g boneless_lamb | en cubes | cubed
  - 1 onion
  - 2 carrot
  - 1 potato
  - 200 g pumpkin
  - 3 tomato
  - 2 tsp smen
  - 2 tsp ras_el_hanout
  - 2 tsp caraway | moulu | ground
  - 40 g wheat_flour
  - 1 lemon
  - 1 bunch fresh_coriander
  - 1.6 l water
  - 200 g round_bread for_starch
  - salt
steps:
  - fr: Dorez l’agneau 5 min dans le smen avec le ras el-hanout. Ajoutez oignon, carottes, pomme de terre, potiron et tomates en gros morceaux, l’eau et du sel.
    en: Brown the lamb in the smen with the ras el hanout for 5 min. Add the onion, carrots, potato, pumpkin and tomatoes in big chunks, the water and salt.
  - fr: Couvrez et cuisez 55 min. Retirez la viande, mixez finement le reste et remettez-la.
    en: Cover and cook for 55 min. Take out the meat, blend the rest until smooth and put it back.
  - fr: Délayez la farine dans de l’eau froide et le jus du citron. Versez dans la soupe frémissante et tournez 10 min, jusqu’à ce que l’écume disparaisse.
    en: Whisk the flour into cold water and the lemon juice. Pour into the simmering soup and stir for 10 min, until the foam disappears.
  - fr: Parfumez au dernier moment de carvi et de coriandre hachée.
    en: Stir in the caraway and chopped coriander at the last moment.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
