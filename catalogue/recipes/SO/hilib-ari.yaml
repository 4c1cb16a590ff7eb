title: {fr: Hilib ari, en: Hilib ari}
aliases: [bariis iyo hilib, chèvre braisée]
summary:
  fr: Chèvre braisée dans son jus, puis dorée avec des oignons, la viande qui accompagne le riz de midi.
  en: Goat braised in its own juices, then browned with onions, the meat that goes with the midday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
occasions: [eid_adha, friday]
keeps: 3
freezes: true
goes_with: [so-basbaas]
starch: {side: mu-riz-blanc, dish: {fr: Hilib ari, en: Hilib ari}, alternatives: [so-baasto-cad, so-soor-nature]}
art: {vessel: enamel, plating: beside, base: rice, sauce: onion brown, toppings: [meat, banana, lime]}
ingredients:
  - 900 g goat | avec os, en morceaux | on the bone, in pieces
  - 5 clove garlic | pilées | crushed
  - 1.5 tbsp xawaash
  - 400 ml water
  - 2 tbsp vegetable_oil
  - 2 onion | en quartiers | in wedges
  - 1 tomato | hachée | chopped
  - 1 lime
  - 2 banana optional
  - 320 g basmati_rice for_starch
  - salt
steps:
  - fr: Enfermez la viande de chèvre dans une cocotte avec l’ail, le xawaash, du sel et l’eau. Laissez-la 1 h 25 à feu doux, jusqu’à ce qu’une fourchette y tourne.
    en: Shut the goat in a heavy pot with the garlic, xawaash, salt and water. Leave on low heat for 1 h 25, until a fork turns in it.
  - fr: Prélevez le jus restant. Ajoutez l’huile et les oignons à la viande et faites-la dorer 10 min.
    en: Ladle off the remaining juices. Add the oil and onions to the meat and brown it for 10 min.
  - fr: Pendant ce temps, cuisez le riz rincé 14 min à l’étouffée dans une fois et demie son volume d’eau salée.
    en: Meanwhile, cook the rinsed rice, tightly covered, for 14 min in one and a half times its volume of salted water.
    for_starch: true
  - fr: Reversez le jus dans la cocotte avec la tomate et faites réduire 5 min pour laquer les morceaux. Servez avec le citron vert et les bananes.
    en: Pour the juices back into the pot with the tomato and reduce for 5 min to glaze the pieces. Serve with the lime and bananas.
  - fr: Dressez sur le riz.
    en: Pile on the rice.
    for_starch: true
