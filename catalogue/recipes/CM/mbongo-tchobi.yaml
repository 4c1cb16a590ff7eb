title: {fr: Mbongo tchobi, en: Mbongo tchobi}
aliases: [bongo tchobi, mbongo’o tjobi, sauce ébène]
summary:
  fr: Poisson en sauce noire aux épices brûlées, la grande spécialité bassa, servie avec du plantain bouilli.
  en: Fish in a black sauce of charred spices, the great Bassa speciality, served with boiled plantain.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: sometimes
keeps: 2
freezes: true
starch: {side: cm-plantains-verts-bouillis, dish: {fr: Mbongo tchobi, en: Mbongo tchobi}, alternatives: [cm-macabo-bouilli, cm-baton-de-manioc, ci-riz-blanc]}
art: {vessel: plate, plating: beside, base: tubers yellow, sauce: smooth black, toppings: [fish_steak]}
ingredients:
  - 900 g catfish | en darnes | in steaks
  - 3 tbsp mbongo_spice
  - 30 g njangsa
  - 3 tomato
  - 2 onion
  - 4 clove garlic
  - 4 sprig scent_leaf
  - 1 lime
  - 3 tbsp palm_oil
  - 400 ml water
  - 4 green_plantain for_starch
  - salt
steps:
  - fr: Ébouillantez rapidement le poisson-chat, grattez sa peau visqueuse et frottez-le de citron vert et de sel.
    en: Scald the catfish briefly, scrape the slime from its skin and rub it with the lime and salt.
  - fr: Mixez très finement les épices à mbongo, l’akpi, les tomates, l’ail, le basilic et la moitié des oignons avec l’eau.
    en: Blend the mbongo spice, njangsa, tomatoes, garlic, scent leaf and half the onions with the water until very smooth.
  - fr: Faites fondre le reste des oignons, émincés, 4 min dans l’huile de palme, versez la purée noire et laissez-la bouillonner 20 min pour qu’elle perde son âcreté.
    en: Soften the remaining onions, sliced, in the palm oil for 4 min, pour in the black purée and let it bubble for 20 min to lose its harshness.
  - fr: Pendant ce temps, pelez les plantains et cuisez-les 30 min à l’eau salée, pour les servir sous la sauce.
    en: Meanwhile, peel the plantains and cook them in salted water for 30 min, to serve under the sauce.
    for_starch: true
  - fr: Couchez les darnes dans la sauce, couvrez et comptez 15 min à feu doux, en secouant la marmite plutôt qu’en remuant.
    en: Lay the steaks in the sauce, cover and allow 15 min over low heat, shaking the pot instead of stirring.
