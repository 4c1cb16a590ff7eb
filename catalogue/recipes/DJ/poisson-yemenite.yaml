title: {fr: Poisson à la yéménite, en: Yemeni-style fish}
aliases: [moukbaza, mukbaza]
summary:
  fr: Poisson ouvert, rougi de piment et saisi au four, la sortie du soir dans les moukbazas de la capitale.
  en: Fish split open, reddened with chilli and blasted in the oven, an evening out in the capital’s mukbazas.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
festive: true
frequency: sometimes
keeps: 1
goes_with: [dj-fatta-banane]
starch: {side: eg-pain-baladi, dish: {fr: Poisson à la yéménite, en: Yemeni-style fish}, alternatives: [so-kimis]}
art: {vessel: enamel, plating: pile, sauce: chunky red, toppings: [fish rust, lime]}
ingredients:
  - 1.4 kg sea_bream | écaillée et vidée | scaled and gutted
  - 1.5 tbsp paprika
  - 0.5 tsp chilli_powder optional
  - 1 tsp cumin
  - 2 tbsp vegetable_oil
  - 2 lime
  - 3 tomato
  - 2 clove garlic
  - 0.5 bunch fresh_coriander
  - 4 pita for_starch | à la place de la galette yéménite | in place of Yemeni flatbread
  - salt
steps:
  - fr: Chauffez le four à 250 °C. Ouvrez les daurades en portefeuille le long de l’arête et posez-les sur la peau.
    en: Heat the oven to 250 °C. Butterfly the sea bream along the backbone and lay them skin side down.
  - fr: Enduisez la chair du paprika, du piment en poudre, du cumin et de sel, délayés dans l’huile et la moitié du jus des citrons verts.
    en: Coat the flesh with the paprika, chilli powder, cumin and salt, mixed with the oil and half the lime juice.
  - fr: "Enfournez tout en haut 14 min : les bords noircissent et la chair se détache."
    en: Roast on the top shelf for 14 min, until the edges char and the flesh flakes.
  - fr: Mixez les tomates, l’ail, la coriandre et le reste du jus. Servez cette sauce crue avec le poisson.
    en: Blend the tomatoes, garlic, coriander and remaining juice. Serve this raw sauce with the fish.
  - fr: Présentez les pains pita chauds à côté.
    en: Serve the warm pittas alongside.
    for_starch: true
