title: {fr: Yebeg alicha, en: Yebeg alicha}
aliases: [alicha wat, ye’beg alicha]
summary:
  fr: Mouton à l’os en sauce jaune sans berbéré, servi les jours de fête à côté des plats rouges.
  en: Lamb on the bone in a yellow sauce without berbere, served on holidays beside the red stews.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
festive: true
frequency: sometimes
occasions: [easter, christmas, eid_adha, ceremony]
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Yebeg alicha, en: Yebeg alicha}, alternatives: [et-injera, et-dabo]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: onion yellow, toppings: [chop, chilli green]}
ingredients:
  - 3 onion | hachés | chopped
  - 2 tbsp niter_kibbeh
  - 750 g lamb | en petits morceaux | in small pieces
  - 5 clove garlic | pilé | crushed
  - 20 g ginger | râpé | grated
  - 1 tsp turmeric
  - 500 ml water
  - 3 green_chilli optional
  - 6 injera for_starch
  - salt
steps:
  - fr: Laissez fondre les oignons à couvert dans le niter kibbeh 12 min ; ils doivent rester pâles.
    en: Let the onions soften in the niter kibbeh, covered, for 12 min; they must stay pale.
  - fr: Faites-y revenir l’agneau 10 min avec l’ail, le gingembre et le curcuma.
    en: Turn the lamb in them for 10 min with the garlic, ginger and turmeric.
  - fr: Mouillez avec l’eau, salez et cuisez 55 min à feu doux, jusqu’à ce que la chair se rétracte sur l’os.
    en: Add the water, season and cook over low heat for 55 min, until the meat shrinks from the bone.
  - fr: Ajoutez les piments verts entiers et cuisez encore 5 min.
    en: Add the whole green chillies and cook for 5 min more.
  - fr: Servez avec les injeras.
    en: Serve with the injera.
    for_starch: true
