import { splitWords } from '../../text';

/** Words with which people describe their household and day. They do not make a request off-topic. */
export const CONTEXT_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    mari femme epouse epoux fille fils frere soeur mere pere papa parent belle beau ami amie voisin
    voisine cousin cousine oncle tante famille copain copine cheri cherie fiance fiancee collegue patron
    grand grande monde gens etudiant etudiante seul seule pays village chez maison marche travail boulot
    taf bureau ecole messe eglise mosquee sport rentre rentrer rentree rentrons arrive arrivent vient
    viens viennent venir partir aller sors sortir tard tot jour journee semaine fois prochain prochaine
    essayer essaie tester gouter decouvrir decouverte voyager changer varier surprise plaisir gater
    cherche trouve trouver paye achete offert utiliser utilise finir ecouler emporter aime aimerait
    adore plait attention nostalgie nostalgique habite originaire national nationale local locale
    populaire connu celebre nouveau nouvelle vrai vraie gros grosse beaucoup plein boite paquet sachet
    kilo morceau placard fridge congelateur cuisson preparation table chaleur pluie pleut ventre estomac
    husband wife hubby daughter brother sister mother father mum mom dad friend neighbour family law
    girlfriend boyfriend partner boss colleague student alone everyone everybody myself country home
    house kitchen market work office school church mosque gym back coming arriving visiting visit
    late early later day week next try trying taste discover explore surprise treat spoil fancy feel
    feeling looking find found bought buy used left miss missing homesick live grew national popular
    famous new real proper big lot plenty loads many few tin bag bunch piece cupboard pantry freezer
    rainy raining belle belly stomach watching option best top whip pack put got
  `),
);
