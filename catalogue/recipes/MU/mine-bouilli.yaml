title: {fr: Mine bouilli, en: Mine bouilli}
aliases: [minn bwi]
summary:
  fr: Nouilles pochées, coiffées de bœuf braisé au soja, le bol de midi des employés de Port-Louis.
  en: Boiled noodles capped with soy-braised beef, the midday bowl of Port Louis office workers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
art: {vessel: bowl, plating: crown, base: noodles yellow, toppings: [meat dark_brown, leaves], finish: herbs}
ingredients:
  - 300 g egg_noodles
  - 350 g beef_steak | en lamelles | in slivers
  - 3 clove garlic | hachées | chopped
  - 10 g ginger | haché | chopped
  - 1 star_anise
  - 4 tbsp soy_sauce
  - 250 ml water
  - 2 pak_choi | pieds effeuillés | heads, leaves separated
  - 1 tbsp vegetable_oil
  - 2 spring_onion
steps:
  - fr: Saisissez le bœuf 3 min dans l’huile avec l’ail et le gingembre.
    en: Sear the beef in the oil with the garlic and ginger for 3 min.
  - fr: Ajoutez la sauce soja, la badiane et l’eau, et laissez frémir 15 min.
    en: Add the soy sauce, star anise and water, and simmer for 15 min.
  - fr: Pendant ce temps, pochez les nouilles et le pak-choï 4 min dans une grande casserole et secouez-les dans une passoire.
    en: Meanwhile, boil the noodles and pak choi in a large pan for 4 min and shake them in a colander.
  - fr: Répartissez dans des bols, avec la viande, son jus et les oignons verts ciselés.
    en: Divide between bowls, with the meat, its juices and the chopped spring onions.
